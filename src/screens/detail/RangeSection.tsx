import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { withArrow } from '@/model/edits';
import { distanceLimits, limits } from '@/model/limits';
import { isConverted, rangeProblem, roundedRange } from '@/model/range';
import type { Calculator } from '@/state/calculator';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Notice } from '@/ui/Notice';
import { Columns, Section } from '@/ui/Section';

import type { CalculatorProps } from '../common/configuration-screen';
import { open } from '../common/navigation';
import { useEdit } from '../common/use-edit';
import { ConvertedDistanceField } from '../forms/fields';
import { formOf } from '../forms/form';
import { LIST_UNIT_OPTIONS, NumberInput } from '../forms/inputs';
import { isComplete } from '../forms/saving';

function rangeForm(calculator: Calculator) {
  const unit = () => calculator.configuration.arrow.distanceUnit;
  const limit = () => distanceLimits[unit()];
  return formOf({
    start: new ConvertedDistanceField(limit, () => calculator.configuration.range.start, unit),
    end: new ConvertedDistanceField(limit, () => calculator.configuration.range.end, unit),
    step: new ConvertedDistanceField(
      limits.rangeStep,
      () => calculator.configuration.range.step,
      unit,
    ),
  });
}

/** Saved as it is typed, whenever it makes a sound range, so that the list follows. */
export const RangeSection = observer(function RangeSection({ calculator }: CalculatorProps) {
  const edit = useEdit(calculator);
  const [form] = useState(() => rangeForm(calculator));
  const { id, range, arrow } = calculator.configuration;
  const unit = arrow.distanceUnit;

  function typed() {
    const [start, end, step] = [form.start.distance, form.end.distance, form.step.distance];
    return start && end && step && { start, end, step };
  }

  function save(): boolean {
    const next = typed();
    return (
      next !== null &&
      !rangeProblem(next) &&
      edit((current) => ({ ...current, range: next, round: null }))
    );
  }

  function round() {
    if (edit((current) => ({ ...current, range: roundedRange(current.range, unit) }))) form.reset();
  }

  const current = typed();
  const problem = current && rangeProblem(current);
  const live = { unit, onChangeText: save, onBlur: () => !form.dirty && form.reset() };
  return (
    <Section title="Distance range">
      <Choice
        bare
        label="Distances in"
        options={LIST_UNIT_OPTIONS}
        value={unit}
        onChange={(distanceUnit) =>
          edit((stored) => withArrow(stored, { ...stored.arrow, distanceUnit }))
        }
      />
      <Columns minWidth={isConverted(range, unit) ? 120 : 84}>
        <NumberInput label="From" field={form.start} {...live} />
        <NumberInput label="To" field={form.end} {...live} />
        <NumberInput label="Step" field={form.step} {...live} />
      </Columns>
      {problem && <Notice kind="error" text={problem} />}
      {isConverted(range, unit) && (
        <Button title={`Round to whole ${unit === 'm' ? 'metres' : 'yards'}`} onPress={round} />
      )}
      <Button title="Calculate" onPress={() => isComplete(form) && save() && open(id, 'list')} />
    </Section>
  );
});
