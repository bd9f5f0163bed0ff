import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  isValidElement,
} from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "./Layout";
import { radii, useTheme } from "./theme";

/** A rounded surface with a divider between its children. */
export const ListGroup = ({ children }: PropsWithChildren): ReactElement => (
  <ListGroupItem isFirst isLast>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
  </ListGroupItem>
);

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a group in a virtualized list, where no ListGroup can wrap the rows. */
export const ListGroupItem = ({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<ListGroupItemProps>): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        { overflow: "hidden", backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  last: { borderBottomLeftRadius: radii.group, borderBottomRightRadius: radii.group },
});
