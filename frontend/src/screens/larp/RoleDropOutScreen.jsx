import {useTranslation} from 'react-i18next';
import RecordGuard from '../../components/common/screen/RecordGuard';
import Screen from '../../components/common/screen/Screen';
import ScreenHeader from '../../components/common/screen/ScreenHeader';
import SearchButton from '../../components/common/screen/SearchButton';
import DropOutImpact from '../../components/dropOut/DropOutImpact';

const RoleDropOutScreen = ({route}) => {
  const {t} = useTranslation();
  return (
    <RecordGuard entityType="roles" recordId={route.params.roleId}>
      {role => (
        <Screen>
          <ScreenHeader title={t('dropOut.title')}>
            <SearchButton />
          </ScreenHeader>
          <DropOutImpact role={role} />
        </Screen>
      )}
    </RecordGuard>
  );
};

export default RoleDropOutScreen;
