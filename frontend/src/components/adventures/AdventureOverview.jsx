import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useAdventureKindLabel from '../../hooks/adventures/useAdventureKindLabel';
import layout from '../../styles/base/layout';
import hasText from '../../utilities/hasText';
import AiBadge from '../common/AiBadge';
import CoverHero from '../common/covers/CoverHero';
import SectionHeader from '../common/SectionHeader';
import LinkedItemsSection from '../library/LinkedItemsSection';
import ExpandableProse from '../scenarios/ExpandableProse';

/** Everything above the scene rows of an adventure's detail screen. */
const AdventureOverview = ({adventure}) => {
  const {t} = useTranslation();
  const kindLabel = useAdventureKindLabel(adventure);
  const count = adventure.scenes.length;

  return (
    <View style={layout.listHeader}>
      <CoverHero
        recordId={adventure.id}
        overline={kindLabel}
        title={adventure.title}
      />
      {adventure.aiGenerated && (
        <View style={layout.row}>
          <AiBadge />
        </View>
      )}
      {hasText(adventure.summary) && (
        <ExpandableProse text={adventure.summary} variant="subtle" />
      )}
      <LinkedItemsSection targetType="adventure" targetId={adventure.id} />
      {count > 0 && (
        <SectionHeader label={t('adventures.sceneCount', {count})} />
      )}
    </View>
  );
};

export default AdventureOverview;
