// scripts/buildWebViewPages.ts inlines the style sheets that a page imports.
declare module '*.css';
