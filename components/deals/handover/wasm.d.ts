declare module '*.wasm' {
  /** On the web, Metro resolves an asset import to its URL. */
  const url: string;
  export default url;
}
