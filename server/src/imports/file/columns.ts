import { ApiError } from "../../http/api-error.ts";
import { IMPORT_COLUMNS, type ImportColumn } from "../schemas.ts";
import { HEADER_SEARCH_ROW_COUNT } from "./sheet.ts";
import { createWordingLookup, type WordingMatch } from "./wording.ts";

const MAX_HEADER_LENGTH = 200;

type HeaderTerm = ImportColumn | "name" | "first_name" | "last_name";

const findHeaderWording = createWordingLookup<HeaderTerm>({
	email: `email, email address, work email, work email address, company email, business email,
		employee email, email id, mail, courriel, adresse email, adresse mail, adresse courriel,
		adresse électronique, email professionnel, mél`,
	full_name: `full name, employee name, worker name, staff name, holder name, display name,
		nom complet, nom et prénom, prénom et nom, nom prénom, prénom nom`,
	name: "name, nom",
	first_name: "first name, given name, forename, first names, given names, first, prénom, prénoms",
	last_name: "last name, surname, family name, last, nom de famille, nom d'usage",
	employment_type: `employment type, employee type, worker type, contract type, type of employment,
		employment, employment status, type d'emploi, type de contrat, contract, contrat, type`,
	role: `role, job role, role name, job title, position, job, trade, occupation, poste, fonction,
		intitulé du poste, métier, title`,
	site: `site, site name, work site, location, work location, workplace, depot, lieu de travail,
		chantier, établissement, lieu`,
	expires_on: `expires on, card expiry, card expiry date, expiry date, expiration date, expires,
		expiry, expiration, date of expiry, expires at, exp date, valid until, valid to,
		valid through, date d'expiration, expire le, valable jusqu'au, fin de validité,
		date de fin de validité, end date, date de fin`,
	card_number: `card number, card no, card id, badge number, badge no, badge id, card, badge,
		numéro de carte, n° de carte, no de carte, n° carte, numéro de badge, n° de badge`,
});

/** Ignores a note in brackets, as in "Expiry date (dd/mm/yyyy)". */
export function findHeaderTerm(cell: string): WordingMatch<HeaderTerm> | undefined {
	if (cell.length > MAX_HEADER_LENGTH) return undefined;
	return findHeaderWording(cell.replace(/\(.*?\)|\[.*?\]/gs, ""));
}

interface HeaderMatch extends WordingMatch<HeaderTerm> {
	cellIndex: number;
}

export interface Header {
	rowIndex: number;
	matches: HeaderMatch[];
}

/** Returns the first row with the most known headers. */
export function findHeader(rows: { cells: string[] }[]): Header {
	let header: Header = { rowIndex: 0, matches: [] };
	for (const [rowIndex, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
		const matches = cells.flatMap((cell, cellIndex) => {
			const match = findHeaderTerm(cell);
			return match ? [{ ...match, cellIndex }] : [];
		});
		if (matches.length > header.matches.length) header = { rowIndex, matches };
	}
	return header;
}

/** The cell indexes of each column. full_name has two for a first and a last name. */
export type ColumnIndexes = Record<ImportColumn, number[]>;

// In order of preference. Beside a first or last name, "Name" or "Nom" is the other part.
const NAME_LAYOUTS: HeaderTerm[][] = [
	["full_name"],
	["first_name", "last_name"],
	["first_name", "name"],
	["name", "last_name"],
	["name"],
];

function createColumnError(
	code: "import_missing_columns" | "import_duplicate_column",
	columns: string[],
	message: string,
): ApiError {
	const errors = columns.map((field) => ({ field, code, message }));
	return new ApiError(code, `${message}: ${columns.join(", ")}`, { errors });
}

/** Of several headers for `term`, the most specific wording counts. Equal ones are an error. */
function findCellIndexes({ matches }: Header, term: HeaderTerm): number[] {
	const [best, next] = matches
		.filter((match) => match.term === term)
		.sort((first, second) => first.rank - second.rank);
	if (best === undefined) return [];
	if (next?.rank === best.rank) {
		throw createColumnError("import_duplicate_column", [term], "The header repeats a column");
	}
	return [best.cellIndex];
}

export function getColumnIndexes(header: Header): ColumnIndexes {
	const hasTerm = (term: HeaderTerm): boolean => header.matches.some((m) => m.term === term);
	const nameTerms = NAME_LAYOUTS.find((terms) => terms.every(hasTerm)) ?? [];
	const indexes = Object.fromEntries(
		IMPORT_COLUMNS.map((column) => {
			const terms = column === "full_name" ? nameTerms : [column];
			return [column, terms.flatMap((term) => findCellIndexes(header, term))];
		}),
	) as ColumnIndexes;

	const missingColumns = IMPORT_COLUMNS.filter(
		(column) => column !== "card_number" && indexes[column].length === 0,
	);
	if (missingColumns.length > 0) {
		throw createColumnError("import_missing_columns", missingColumns, "The header lacks a column");
	}
	return indexes;
}
