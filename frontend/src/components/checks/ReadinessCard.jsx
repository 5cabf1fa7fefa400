import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import layout from '../../styles/base/layout';
import AppText from '../common/AppText';
import Card from '../common/Card';

const RING_SIZE = 64;
const CENTER = RING_SIZE / 2;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: 28,
  fill: 'none',
  strokeWidth: 7,
};
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

const ReadinessCard = ({roleCount, readyRoleCount, findingCount}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <Card accessible style={layout.wideRow}>
      <Svg aria-hidden width={RING_SIZE} height={RING_SIZE}>
        <Circle {...RING_PROPS} stroke={colors.border} />
        {readyRoleCount > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[
              (CIRCUMFERENCE * readyRoleCount) / roleCount,
              CIRCUMFERENCE,
            ]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={layout.fill}>
        <AppText variant="subheading">
          {roleCount > 0
            ? t('checks.readyRoles', {readyRoleCount, count: roleCount})
            : t('checks.noRoles')}
        </AppText>
        <AppText variant="secondary" color="textSubtle">
          {t('checks.findingCount', {count: findingCount})}
        </AppText>
      </View>
    </Card>
  );
};

export default ReadinessCard;
