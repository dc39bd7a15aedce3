declare module '*.png' {
  /** Metro's id for a bundled image. */
  const assetId: number;
  export default assetId;
}
