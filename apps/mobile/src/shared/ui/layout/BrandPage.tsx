import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { makeStyles } from '../../theme';
import { Logo } from '../basics/Logo';
import { Text } from '../basics/Text';
import { Page } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Stack } from './Stack';

const TOP_MARGIN_RATIO = 0.09;

interface BrandPageProps {
  title: string;
  message: string;
  children: ReactNode;
  /** Full-width content above the scrolling column. */
  banner?: ReactNode;
  footer?: ReactNode;
}

/** A single-column page under the logo, for sign-in, onboarding and public links. */
export function BrandPage({ title, message, children, banner, footer }: BrandPageProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useWindowDimensions().height * TOP_MARGIN_RATIO;
  return (
    <Page>
      {banner}
      <ScrollBody>
        <Stack gap="xl" style={[styles.column, { paddingTop }]}>
          <Logo />
          <Stack>
            <Text role="heading" aria-level={1} variant="display" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </Stack>
          <Stack gap="lg" style={styles.content}>
            {children}
          </Stack>
          {footer}
        </Stack>
      </ScrollBody>
    </Page>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
  },
  content: { flexGrow: 1, paddingTop: space.sm },
}));
