// Jest runs without the style sheet, so the screen tests say nothing of the look.
