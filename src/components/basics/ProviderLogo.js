import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { emblemColors, palette } from '../../constants';
import { initialsOf } from '../../utils/names';
import { Text } from './Text';

const colorFor = ({ providerId }) =>
  emblemColors[
    [...providerId].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
      emblemColors.length
  ];

/** Shows the provider's initials until, and unless, its logo loads. */
export function ProviderLogo({ provider, size = 44 }) {
  const [loadedUrl, setLoadedUrl] = useState();
  const { logoUrl, name } = provider;
  const loaded = Boolean(logoUrl) && loadedUrl === logoUrl;
  const backgroundColor = loaded ? palette.paper : colorFor(provider);

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor,
        },
      ]}
    >
      {!loaded && (
        <Text
          variant={size > 60 ? 'title' : 'subheading'}
          color={palette.paper}
          allowFontScaling={false}
        >
          {initialsOf(name)}
        </Text>
      )}
      {Boolean(logoUrl) && (
        <Image
          source={{ uri: logoUrl }}
          resizeMode="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
