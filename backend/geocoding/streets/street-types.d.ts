/** The street suffixes of USPS Publication 28. The package ships no types. */
declare module 'street-types' {
  const suffixes: { suffix: string; abbrs: string[]; standardAbbr: string }[];
  export default suffixes;
}
