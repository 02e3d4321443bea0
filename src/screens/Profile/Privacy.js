import { useTranslation } from 'react-i18next';
import { Page, RowCard, Text, TitleBar } from '../../components';
import { palette } from '../../constants';

const TOPICS = {
  collected: { icon: 'account-outline', tone: 'brand' },
  relayed: { icon: 'swap-horizontal', tone: 'news' },
  never: { icon: 'shield-check-outline', tone: 'good' },
  erasing: { icon: 'delete-outline', tone: 'bad' },
};

export function Privacy() {
  const { t } = useTranslation();
  return (
    <Page bar={<TitleBar title={t('privacy.title')} />}>
      <Text variant="medium">{t('privacy.lead')}</Text>
      {Object.entries(TOPICS).map(([topic, look]) => (
        <RowCard key={topic} {...look} title={t(`privacy.${topic}.title`)}>
          {t(`privacy.${topic}.points`, { returnObjects: true }).map(point => (
            <Text key={point} color={palette.quiet}>
              {point}
            </Text>
          ))}
        </RowCard>
      ))}
    </Page>
  );
}
