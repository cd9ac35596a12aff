import type { Day } from '@cropprice/core/dates';
import { type MD3Theme, ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, fr, registerTranslation } from 'react-native-paper-dates';
import { colors } from '../theme';
import { dayAsLocalDate, localDateAsDay } from '@/i18n/format';
import { useLanguage } from '@/i18n/i18n';

registerTranslation('fr', fr);
registerTranslation('en', enGB);

interface Props {
  value: Day | null;
  onPick: (day: Day) => void;
}

export default function DayCalendar({ value, onPick }: Props) {
  const thisYear = new Date().getFullYear();
  const theme = useTheme<MD3Theme>();
  // The calendar fades the month's name and sets the days small: both are hard to read outdoors.
  const legible = {
    ...theme,
    colors: { ...theme.colors, onSurfaceVariant: colors.ink },
    fonts: { ...theme.fonts, bodySmall: theme.fonts.bodyLarge },
  };
  return (
    <ThemeProvider theme={legible}>
      <Calendar
        mode="single"
        locale={useLanguage()}
        startWeekOnMonday
        startYear={thisYear - 10}
        endYear={thisYear + 5}
        date={value ? dayAsLocalDate(value) : undefined}
        onChange={({ date }) => date && onPick(localDateAsDay(date))}
      />
    </ThemeProvider>
  );
}
