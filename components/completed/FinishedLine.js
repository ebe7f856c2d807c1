import { memo } from 'react';
import { StyleSheet } from 'react-native';

import IconButton from '../ui/IconButton';
import Press from '../ui/Press';
import Text from '../ui/Text';
import { View } from '../ui/primitives';

import { finishedAt } from '../../rules/history';
import { dateText } from '../../services/dateText';
import { removeTasks, restoreTasks } from '../../store/taskActions';
import { useLook } from '../../theme/look';
import { edgeOf, fillOf } from '../../theme/paint';
import { t, zoneName } from '../../utils/i18n';

function FinishedLine({ task, onOpen }) {
  const { colors, zones } = useLook();
  const when = dateText(Date.parse(finishedAt(task)), 'dayWithYear');
  return (
    <View testID={`finished-${task.id}`} style={[styles.line, edgeOf(colors.border)]}>
      <View style={[styles.dot, fillOf(zones[task.quadrant].ink)]} />
      <Press style={styles.text} onPress={() => onOpen(task)}>
        <Text testID="title">{task.title}</Text>
        <Text variant="caption" color="secondary">
          {`${zoneName(task.quadrant)} · ${when}`}
        </Text>
      </Press>
      <IconButton
        testID="restore"
        icon="rotate-ccw"
        color="accent"
        label={t('completed.restoreTitled', task)}
        onPress={() => restoreTasks([task.id])}
      />
      <IconButton
        testID="delete"
        icon="trash-2"
        color="secondary"
        label={t('completed.deleteTitled', task)}
        onPress={() => removeTasks([task.id])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  dot: { width: 10, height: 10, marginEnd: 12, borderRadius: 5 },
  text: { flex: 1, paddingVertical: 10 },
});

export default memo(FinishedLine);
