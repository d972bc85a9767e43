// Each name is the font's PostScript name on iOS, its asset's name on Android
// and its @font-face on the web. A weight is picked by family, not fontWeight.
const fontFamilies = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export {fontFamilies};
