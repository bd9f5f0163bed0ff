import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";
import { Column, Row } from "./Layout";
import { ListGroup } from "./ListGroup";
import { radii, useTheme } from "./theme";

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export const SkeletonBlock = ({ width, height }: SkeletonBlockProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View style={{ width, height, borderRadius: radii.input, backgroundColor: colors.border }} />
  );
};

/** Announces its children, SkeletonBlocks in the shape of the content, as one loading indicator. */
export const Skeleton = ({ children }: PropsWithChildren): ReactElement => {
  const { t } = useTranslation();

  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap="md">
      {children}
    </Column>
  );
};

interface ListSkeletonProps {
  rowCount?: number;
  imageSize?: number;
}

export const ListSkeleton = ({ rowCount = 5, imageSize = 40 }: ListSkeletonProps): ReactElement => (
  <Skeleton>
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={{ paddingHorizontal: 14, paddingVertical: 12 }}>
          <SkeletonBlock width={imageSize} height={imageSize} />
          <Column flex gap="sm">
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="45%" height={10} />
          </Column>
        </Row>
      ))}
    </ListGroup>
  </Skeleton>
);
