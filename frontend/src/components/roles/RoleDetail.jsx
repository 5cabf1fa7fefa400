import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import hasText from '../../utilities/hasText';
import LinkButton from '../common/LinkButton';
import DetailScreen from '../common/screen/DetailScreen';
import ScreenScrollView from '../common/screen/ScreenScrollView';
import RolePlotsSection from '../plots/RolePlotsSection';
import RoleRelationshipsSection from '../relationships/RoleRelationshipsSection';
import ProseCard from '../scenarios/ProseCard';
import RoleActions from './RoleActions';
import RoleHeading from './RoleHeading';
import SecretsCard from './SecretsCard';

const RoleDetail = ({role}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const labels = t('roles.fields', {returnObjects: true});
  return (
    <DetailScreen title={role.name} actions={<RoleActions role={role} />}>
      <ScreenScrollView>
        <RoleHeading role={role} />
        <ProseCard
          label={t('roles.forThePlayer')}
          icon="eye"
          text={role.playerText}
          emptyMessage={t('roles.noPlayerText')}
          action={
            <LinkButton
              label={t('roles.show')}
              accessibilityLabel={t('roles.showToPlayer')}
              onPress={() => navigation.push('PlayerView', {roleId: role.id})}
            />
          }
        />
        <ProseCard label={labels.brief} icon="id-card" text={role.brief} />
        <ProseCard label={labels.goals} icon="bullseye" text={role.goals} />
        {hasText(role.secrets) && <SecretsCard secrets={role.secrets} />}
        <ProseCard
          label={labels.organizerNotes}
          icon="note-sticky"
          text={role.organizerNotes}
        />
        <RoleRelationshipsSection role={role} />
        <RolePlotsSection role={role} />
      </ScreenScrollView>
    </DetailScreen>
  );
};

export default RoleDetail;
