@tailwind base;
@tailwind components;
@tailwind utilities;

/* What React Native gives a View and a Text, for the plain elements in components/base.
   Neither is positioned: a browser gives each positioned element a layer, and paints hundreds of those slowly. */
@layer components {
  .box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
    text-align: left;
  }
  .words {
    min-width: 0;
    max-width: 100%;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
  /* A screen behind the front one. Safari before 18 knows no content-visibility. */
  [data-behind] {
    z-index: -1;
    content-visibility: hidden;
  }
  @supports not (content-visibility: hidden) {
    [data-behind] {
      visibility: hidden;
    }
  }
  /* Laid out and painted only near the screen. */
  .on-demand {
    content-visibility: auto;
    contain-intrinsic-block-size: auto 90px;
    overflow-clip-margin: 12px;
  }
}
