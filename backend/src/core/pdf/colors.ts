export const pdfColors = {
  teal: '#10464D',
  coral: '#EB8C85',
  mint: '#EAF7F6',
  hairline: '#CFE3E3',
  text: '#2D2D2D',
  muted: '#615D58',
  white: '#FFFFFF',
  black: '#000000',
} as const;
