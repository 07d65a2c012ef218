import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import { Row, RowGroup } from '../components/Row';

export function GuideLink() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon="lifebuoy"
        label={t('guide.title')}
        detail={t('guide.teaser')}
        onPress={() => navigation.navigate('Guide')}
      />
    </RowGroup>
  );
}
