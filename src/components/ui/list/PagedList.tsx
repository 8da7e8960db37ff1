import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { spacing, useTheme } from "@/theme";
import { Button } from "../Button";
import { ErrorState } from "../feedback/EmptyState";
import { useBottomInset } from "../layout/Screen";
import { Section } from "../layout/Section";
import { useRefreshState } from "../layout/useRefreshState";
import { useBulkActionBarClearance } from "./BulkActionBar";
import { ListCell } from "./ListGroup";
import { ListSkeleton } from "./ListSkeleton";

/** Satisfied by the result of `useQuery` and of `useInfiniteQuery`. */
type ListQuery = {
	isPending: boolean;
	isError: boolean;
	isFetching: boolean;
	refetch(): Promise<unknown>;
	hasNextPage?: boolean;
	isFetchNextPageError?: boolean;
	fetchNextPage?(): unknown;
};

type PagedListProps<Item> = {
	query: ListQuery;
	items: readonly Item[];
	getKey(item: Item): string;
	renderItem(item: Item): ReactNode;
	/** An `EmptyState`, shown when the query succeeds with no items. */
	emptyState: ReactNode;
	/** Consecutive items with the same title form one group under that heading. */
	getSectionTitle?(item: Item): string;
	/** `grouped` joins `ListRow`s in one outline; `spaced` separates items such as `Panel`s. */
	layout?: "grouped" | "spaced";
	/** Scrolls with the list, above it, in every state. */
	header?: ReactNode;
	/** Lets the last item scroll clear of a `BulkActionBar`. */
	hasBulkActionBar?: boolean;
};

const ESTIMATED_ROW_HEIGHT = 64;

/** A virtualised list with its loading, empty and error states. Put it in a `Screen`. */
export function PagedList<Item>({
	query,
	items,
	getKey,
	renderItem,
	emptyState,
	getSectionTitle,
	layout = "grouped",
	header,
	hasBulkActionBar = false,
}: PagedListProps<Item>): ReactElement {
	const { colors } = useTheme();
	const { isRefreshing, startRefresh } = useRefreshState(query.refetch);
	const selectionBarClearance = useBulkActionBarClearance();
	const paddingBottom = useBottomInset() + (hasBulkActionBar ? selectionBarClearance : spacing.lg);
	const headerElement = header ? <View style={styles.header}>{header}</View> : null;
	const scrollProps = {
		style: styles.list,
		keyboardShouldPersistTaps: "handled",
		keyboardDismissMode: "on-drag",
		refreshControl: (
			<RefreshControl
				refreshing={isRefreshing}
				onRefresh={startRefresh}
				tintColor={colors.textMuted}
			/>
		),
	} as const;

	if (items.length === 0) {
		return (
			<ScrollView
				{...scrollProps}
				contentContainerStyle={[styles.content, styles.placeholder, { paddingBottom }]}
			>
				{headerElement}
				{query.isPending && <ListSkeleton />}
				{query.isError && <ErrorState isRetrying={query.isFetching} onRetry={query.refetch} />}
				{!query.isPending && !query.isError && emptyState}
			</ScrollView>
		);
	}

	function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
		const sectionTitle = getSectionTitle?.(item);
		const isOutsideSection = (other: Item | undefined) =>
			other === undefined || getSectionTitle?.(other) !== sectionTitle;
		const isFirst = isOutsideSection(items[index - 1]);
		return (
			<>
				{isFirst && sectionTitle ? (
					<View style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}>
						<Section title={sectionTitle} />
					</View>
				) : null}
				{layout === "grouped" ? (
					<ListCell isFirst={isFirst} isLast={isOutsideSection(items[index + 1])}>
						{renderItem(item)}
					</ListCell>
				) : (
					<View style={styles.spacedItem}>{renderItem(item)}</View>
				)}
			</>
		);
	}

	function loadNextPage(): void {
		if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
			query.fetchNextPage?.();
	}

	return (
		<LegendList
			{...scrollProps}
			data={items}
			keyExtractor={getKey}
			renderItem={renderCell}
			// LegendList memoises cells: a new renderCell (selection, language) must invalidate them.
			extraData={renderCell}
			recycleItems={false}
			estimatedItemSize={ESTIMATED_ROW_HEIGHT}
			contentContainerStyle={[styles.content, { paddingBottom }]}
			ListHeaderComponent={headerElement}
			ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
			onEndReached={loadNextPage}
		/>
	);
}

/** The button covers a failed page, and an end of list that was reached during a refetch. */
function NextPageFooter({ query }: { query: ListQuery }): ReactElement {
	const { t } = useTranslation();
	const { colors } = useTheme();
	return (
		<View style={styles.footer}>
			{query.isFetching ? (
				<ActivityIndicator aria-label={t("common.loading")} color={colors.textMuted} />
			) : (
				<Button
					variant="text"
					label={t(query.isFetchNextPageError ? "common.retry" : "common.showMore")}
					onPress={() => query.fetchNextPage?.()}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	content: { paddingLeft: spacing.gutter, paddingRight: spacing.gutter, paddingTop: spacing.xs },
	placeholder: { flexGrow: 1 },
	header: { gap: spacing.md, paddingBottom: spacing.md },
	sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
	laterSectionTitle: { paddingTop: spacing.lg },
	spacedItem: { paddingBottom: spacing.md },
	footer: { minHeight: ESTIMATED_ROW_HEIGHT, justifyContent: "center" },
});
