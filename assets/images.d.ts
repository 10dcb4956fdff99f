declare module '*.png' {
  /** The asset id that Metro assigns. */
  const assetId: number;
  export default assetId;
}
