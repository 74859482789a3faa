import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../constants/colors';
import { formatKrw, formatNumber } from '../../lib/format';
import { useIsMotionReduced } from '../../lib/motion';
import { Text } from './Text';

const VARIANTS = {
  large: { digits: 'numeralLarge', unit: 'section' },
  medium: { digits: 'numeral', unit: 'bodyStrong' },
  small: { digits: 'numeralSmall', unit: 'secondaryStrong' },
} as const;

const COUNT_DURATION_MS = 320;
/** Keeps the digits and the currency on one line. */
const WORD_JOINER = '\u2060';

interface AmountProps {
  krw: number;
  size?: keyof typeof VARIANTS;
  color?: ColorName;
}

function AmountText({
  krw,
  shownKrw,
  size = 'medium',
  color,
}: AmountProps & { shownKrw: number }): ReactElement {
  const { t } = useTranslation();
  const { digits, unit } = VARIANTS[size];
  const [prefix, suffix] = [t('common.krwPrefix'), t('common.krwSuffix')];
  return (
    <Text role="img" aria-label={formatKrw(krw)} variant={digits} color={color}>
      {prefix !== '' && (
        <Text variant={unit} color={color} isInline>
          {prefix}
        </Text>
      )}
      {formatNumber(shownKrw)}
      {suffix !== '' && (
        <Text variant={unit} color={color} isInline>
          {WORD_JOINER + suffix}
        </Text>
      )}
    </Text>
  );
}

/** An amount in the numeral face. Its accessible name is the formatted amount. */
export function Amount(props: AmountProps): ReactElement {
  return <AmountText {...props} shownKrw={props.krw} />;
}

/** A total that counts to its new value. */
export function CountingAmount(props: AmountProps): ReactElement {
  const { krw } = props;
  const isReduced = useIsMotionReduced();
  const [shownKrw, setShownKrw] = useState(krw);
  const lastShownKrw = useRef(krw);

  useEffect(() => {
    const startKrw = lastShownKrw.current;
    if (isReduced || startKrw === krw) return;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const remaining = Math.max(0, 1 - (Date.now() - startTime) / COUNT_DURATION_MS);
      lastShownKrw.current = Math.round(krw - (krw - startKrw) * remaining ** 3);
      setShownKrw(lastShownKrw.current);
      if (remaining > 0) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [krw, isReduced]);

  return <AmountText {...props} shownKrw={isReduced ? krw : shownKrw} />;
}
