import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { isDay, today, type Day } from '@/planning/days';
import type { PurchaseValues } from '@/planning/input/purchaseForm';
import { formatShortDay } from '@/planning/wording/dates';
import { Chip, ChipRow } from '../ui/Chip';
import { Suggestions } from '../ui/form/Suggestions';
import { TextField } from '../ui/form/TextField';
import { AS_TYPED, type Form } from '../ui/form/useField';
import { ask } from '../ui/sheet/sheetStore';
import { DayPicker } from './DayPicker';

interface DateAndStoreProps {
  form: Form<PurchaseValues>;
  stores: readonly string[];
}

export function DateAndStore({ form, stores }: DateAndStoreProps) {
  const day = useWatch({ control: form.control, name: 'date' });
  // Damage to the database can leave a date that is none.
  const label = isDay(day)
    ? (day === today() ? 'Today, ' : '') + formatShortDay(day)
    : 'Choose a date';

  async function handlePickDay() {
    const picked = await ask<Day>('Choose the date', (answer) => (
      <DayPicker day={isDay(day) ? day : today()} onPick={answer} />
    ));
    if (picked) form.setValue('date', picked, AS_TYPED);
  }

  return (
    <>
      <View className="flex-row flex-wrap items-start gap-2">
        <View className="min-h-12 max-w-full flex-row">
          <Chip
            label={label}
            spokenLabel={`Date: ${label}`}
            icon="calendar-outline"
            onPress={handlePickDay}
          />
        </View>
        <View className="max-w-full grow basis-text-lg">
          <TextField
            form={form}
            name="store"
            label="Store"
            icon="storefront-outline"
            placeholder="Store (optional)"
            autoCapitalize="words"
          />
        </View>
      </View>
      {stores.length > 0 && (
        <ChipRow>
          <Suggestions form={form} name="store" options={stores} />
        </ChipRow>
      )}
    </>
  );
}
