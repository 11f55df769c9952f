@tailwind base;
@tailwind components;
@tailwind utilities;

/* What React Native gives a View and a Text, for the plain elements in components/base. */
@layer components {
  .box {
    position: relative;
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
    position: relative;
    min-width: 0;
    max-width: 100%;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
}
