import { Image, StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { COLORS, RADII } from '../../constants/theme';
import { getInitials } from '../../utils/textFormat';
import { useLogoDataUrl } from './useLogos';

/** Shows `pickedLogo`, or else the saved logo, or else the initials of `name`. */
export default function ShopLogo({ name, logoStorageKey, pickedLogo, size }) {
  const savedLogo = useLogoDataUrl(logoStorageKey);
  const uri = pickedLogo ?? savedLogo;
  const initials = getInitials(name);
  const frameStyle = [styles.frame, { width: size, height: size }];

  if (uri) {
    return <Image testID="shop-logo" source={{ uri }} resizeMode="contain" style={frameStyle} aria-hidden />;
  }
  return (
    <View style={[frameStyle, styles.initials]} aria-hidden>
      {initials ? (
        <Text variant={size > 48 ? 'headline' : 'heading'} color="white" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="storefront-outline" size={size / 2} color="white" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.control },
  initials: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.slate },
});
