import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { markText } from '@/formats/list-words';
import { errorBar } from '@/model/confidence';
import { enabledMarks } from '@/model/configuration';
import type { MarkRow } from '@/model/mark-list';
import { closeRangeTwin } from '@/model/shoots-as';
import { formatDistance, formatHeight, sameDistance } from '@/model/units';
import type { Calculator } from '@/state/calculator';
import { List } from '@/ui/Screen';

import { Caption } from '../common/Caption';
import type { CalculatorProps } from '../common/configuration-screen';
import { ListingPicker } from '../common/ListingPicker';
import { ListNotices } from '../common/ListNotices';
import { AnchorDialog } from './AnchorDialog';
import { MarkLine } from './MarkLine';

function describeRow(calculator: Calculator, row: MarkRow) {
  const { configuration, format, level, uncertainty } = calculator;
  const unit = configuration.arrow.distanceUnit;
  const shot = enabledMarks(configuration).filter((mark) => sameDistance(mark, row));
  const twin = closeRangeTwin(level, row, row.unit === 'ft' ? unit : row.unit);
  const bar = errorBar(configuration, uncertainty, row);
  const notes = [
    row.isAnchor && 'anchor',
    shot.length > 0 && `shot ${shot.map((mark) => format.value(mark.scaleValue)).join(', ')}`,
    twin && `shoots as ${formatDistance(twin, 1)}`,
  ];
  return {
    distance: formatDistance(row),
    mark: row.scaleValue === null ? null : markText(row, format),
    spokenMark: row.scaleValue === null ? null : format.spoken(row.scaleValue),
    notes: notes.filter(Boolean).join(' · '),
    bar: bar
      ? `±${format.difference(bar.plusMinus)} · ${formatHeight(bar.atTargetM, unit)} at target`
      : '',
    wideBar: bar?.wide ?? false,
    isAnchor: row.isAnchor,
    offScale: row.offScale,
  };
}

interface LineProps extends CalculatorProps {
  row: MarkRow;
  index: number;
  onPress(index: number): void;
}

/** Error bars and close-range twins are worked out only for the rows that are drawn. */
const Line = observer(function Line({ calculator, row, index, onPress }: LineProps) {
  return <MarkLine {...describeRow(calculator, row)} index={index} onPress={onPress} />;
});

export const MarkTable = observer(function MarkTable({ calculator }: CalculatorProps) {
  const [anchoring, setAnchoring] = useState<number | null>(null);
  const { list, fitStatus } = calculator;
  const rows = list.ok ? list.value.rows : [];
  const anchorRow = anchoring === null ? undefined : rows[anchoring];
  const bars = fitStatus === 'current' ? ' Nine times in ten the true mark is within the ±.' : '';
  const header = (
    <>
      <ListingPicker calculator={calculator} />
      <ListNotices calculator={calculator} />
    </>
  );
  return (
    <>
      <List
        items={rows}
        keyOf={(_, index) => `${index}`}
        header={header}
        footer={
          list.ok && (
            <Caption>
              {rows.length > 0
                ? `Tap a row to make it the anchor.${bars}`
                : 'No distances yet. Tap the row above to add some.'}
            </Caption>
          )
        }
        renderItem={(row, index) => (
          <Line calculator={calculator} row={row} index={index} onPress={setAnchoring} />
        )}
      />
      {anchorRow && (
        <AnchorDialog calculator={calculator} row={anchorRow} onClose={() => setAnchoring(null)} />
      )}
    </>
  );
});
