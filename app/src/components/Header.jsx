import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, useTheme } from '../theme';
import { useHeaderLayout } from './headerHeights';
import { IconButton } from './IconButton';
import { Text, TextScaleLimit } from './Text';

/** Goes back, or to the first screen when a reload left nothing to go back to. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  };
}

/** The bar at the top. Its children follow the title, or fill the bar when there is none. */
export function Header({ title, back = true, onBack, children }) {
  const colors = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { t } = useTranslation();
  const goBack = useGoBack();
  const padding = {
    paddingTop: top + 10,
    paddingLeft: left + (back ? 10 : sizes.gutter),
    paddingRight: right + 10,
  };
  return (
    <View
      onLayout={useHeaderLayout()}
      style={[
        styles.header,
        padding,
        { backgroundColor: colors.surface, boxShadow: colors.shadow },
      ]}
    >
      {back && (
        <IconButton
          icon="angle-left"
          size={28}
          label={t('common.back')}
          onPress={onBack ?? goBack}
        />
      )}
      <TextScaleLimit value={1.4}>
        {title ? (
          <Text
            variant="title"
            role="heading"
            numberOfLines={2}

            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
        {children}
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingBottom: 10,
    zIndex: 1,
  },
  title: { flex: 1, minWidth: 0 },
});
