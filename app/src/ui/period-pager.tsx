import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

interface PeriodPagerProps {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** Steps through weeks or months. */
export function PeriodPager({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  hasNext,
  onStep,
}: PeriodPagerProps): ReactNode {
  return (
    <Row gap={0}>
      <IconButton icon={ChevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      <Column fill gap={0} aria-live="polite">
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" align="center">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton icon={ChevronRight} label={nextLabel} disabled={!hasNext} onPress={() => onStep(1)} />
    </Row>
  );
}
