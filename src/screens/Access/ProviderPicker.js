import { maskDocument } from '@lampejo/domain/documents';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ProviderLogo, Row, RowGroup } from '../../components';
import { selectLinks } from '../../store/links';
import { AccessPage } from './AccessPage';

export function ProviderPicker({ navigation, route }) {
  const { t } = useTranslation();
  const { identity, providers } = route.params;
  const links = useSelector(selectLinks);
  const isLinked = ({ providerId }) =>
    links.some(
      link =>
        link.providerId === providerId &&
        link.document.lastFour === identity.document.lastFour,
    );

  return (
    <AccessPage
      caption={maskDocument(identity.document)}
      title={t('access.picker.title')}
      lead={t('access.picker.lead')}
    >
      <RowGroup>
        {providers.map(provider => (
          <Row
            key={provider.providerId}
            leading={<ProviderLogo provider={provider} />}
            title={provider.name}
            detail={isLinked(provider) && t('access.picker.linked')}
            onPress={() =>
              navigation.navigate('SignIn', { identity, provider })
            }
          />
        ))}
      </RowGroup>
    </AccessPage>
  );
}
