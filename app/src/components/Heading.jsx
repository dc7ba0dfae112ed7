import { Text } from './Text';

/** The title of a part of a screen. */
export const Heading = props => <Text variant="section" role="heading" aria-level={2} {...props} />;
