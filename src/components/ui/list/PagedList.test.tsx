import { fireEvent, screen } from "@testing-library/react-native";
import { renderUi } from "@/test/renderUi";
import { ListRow, PagedList, Text } from "..";

async function renderList({ items = [], getSectionTitle, ...queryState }) {
	const query = {
		isPending: false,
		isError: false,
		isFetching: false,
		refetch: jest.fn(),
		fetchNextPage: jest.fn(),
		...queryState,
	};
	await renderUi(
		<PagedList
			query={query}
			items={items}
			getKey={(name) => name}
			getSectionTitle={getSectionTitle}
			renderItem={(name) => <ListRow title={name} />}
			emptyState={<Text>No people</Text>}
		/>,
	);
	// LegendList renders no rows until it has a size.
	const [scrollView] = screen.root.queryAll((element) => element.type === "RCTScrollView");
	await fireEvent(scrollView, "layout", {
		nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
	});
	return query;
}

it("shows a skeleton instead of the empty state while pending", async () => {
	await renderList({ isPending: true });

	expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
	expect(screen.queryAllByText("No people")).toHaveLength(0);
});

it("shows the empty state when the query returns no items", async () => {
	await renderList({});

	expect(screen.getByText("No people")).toBeOnTheScreen();
});

it("refetches from the error state", async () => {
	const query = await renderList({ isError: true });

	await fireEvent.press(screen.getByRole("button", { name: "Retry" }));

	expect(query.refetch).toHaveBeenCalledTimes(1);
});

it("keeps its items after a refetch fails", async () => {
	await renderList({ isError: true, items: ["Amara"] });

	expect(await screen.findByText("Amara")).toBeOnTheScreen();
});

it("shows one heading for each run of items with the same section title", async () => {
	await renderList({ items: ["Ada", "Amara", "Bartosz"], getSectionTitle: (name) => name[0] });

	const headings = await screen.findAllByRole("heading");

	expect(headings.map((heading) => heading.children[0])).toEqual(["A", "B"]);
});

it("retries a failed page only on request", async () => {
	const query = await renderList({
		items: ["Amara"],
		hasNextPage: true,
		isFetchNextPageError: true,
	});

	await fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

	expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
