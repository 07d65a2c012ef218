import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import bold from '../../assets/fonts/IBMPlexSans-Bold.ttf';
import regular from '../../assets/fonts/IBMPlexSans-Regular.ttf';
import semiBold from '../../assets/fonts/IBMPlexSans-SemiBold.ttf';

const FONTS = {
  'IBMPlexSans-Regular': regular,
  'IBMPlexSans-SemiBold': semiBold,
  'IBMPlexSans-Bold': bold,
  MaterialDesignIcons: icons,
};

/** Loads the bundled fonts under the names that a phone knows them by. */
export async function loadFonts(): Promise<void> {
  const faces = await Promise.all(
    Object.entries(FONTS).map(([family, url]) => new FontFace(family, `url("${url}")`).load()),
  );
  faces.forEach(face => document.fonts.add(face));
}
