@tailwind base;
@tailwind components;
@tailwind utilities;

/* A covered screen keeps its layout, as on a phone. Otherwise its lists lose their place, and come back blank. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
