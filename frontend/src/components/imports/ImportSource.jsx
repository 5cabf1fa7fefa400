import {useTranslation} from 'react-i18next';
import EmptyState from '../common/EmptyState';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import ScreenScrollView from '../common/screen/ScreenScrollView';

/**
 * The first step of an import. `children` are its buttons, and `hintIcons` maps
 * the name of each hint below them to an icon.
 */
const ImportSource = ({hintIcons, ...emptyStateProps}) => {
  const {t} = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState {...emptyStateProps} />
      <RowGroup>
        {Object.entries(hintIcons).map(([name, icon]) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="highlight" />}
            title={t(`imports.hints.${name}.title`)}
            subtitle={t(`imports.hints.${name}.message`)}
            subtitleLineCount={0}
          />
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
};

export default ImportSource;
