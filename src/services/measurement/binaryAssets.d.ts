declare module '*.bin' {
  /** Metro's id of the asset. */
  const assetModule: number;
  export default assetModule;
}
