import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard, Icon, Text } from '../../../components';
import { palette, radius, space, tones } from '../../../constants';
import { exactTime, momentText } from '../../../utils/dateText';

function ageText({ live, last }) {
  if (live) {
    return t('connection.updatedAt', {
      time: exactTime(live.fetchedAt),
    });
  }
  return (
    last &&
    t(`connection.lastReading.${last.online ? 'online' : 'down'}`, {
      when: momentText(last.fetchedAt),
    })
  );
}

export function LineHero({ line }) {
  const { state, live, icon, tone, detail } = line;
  const color = tones[tone].onDark;
  const notes = (
    <Text variant="note" color={palette.quietOnDark}>
      {[detail, ageText(line)].filter(Boolean).join('\n')}
    </Text>
  );

  return (
    <HeroCard>
      <View style={styles.row}>
        <View style={styles.halo}>
          <View style={[styles.ring, { borderColor: color }]}>
            <Icon name={icon} size={34} color={color} />
          </View>
        </View>
        <View accessible style={styles.text}>
          <Text
            variant={live?.online ? 'title' : 'barTitle'}
            color={palette.paper}
          >
            {t(`connection.states.${state}.${live ? 'title' : 'headline'}`)}
          </Text>
          {live && notes}
        </View>
      </View>
      {!live && notes}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  halo: {
    padding: 7,
    borderRadius: radius.pill,
    backgroundColor: palette.glass,
  },
  ring: { padding: space.gutter, borderRadius: radius.pill, borderWidth: 2 },
  text: { flex: 1 },
});
