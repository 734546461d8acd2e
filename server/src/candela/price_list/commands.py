from pathlib import Path
from typing import BinaryIO, cast, get_args

import click
from pydantic import ValidationError

from candela.database import session
from candela.errors import ApiError
from candela.price_list.fields import LABELS_BY_ATTRIBUTE
from candela.price_list.headers import ColumnField
from candela.price_list.importer import import_sheet
from candela.price_list.layout import describe_sheet, find_product_sheet_indexes
from candela.price_list.photos import ImageAttribute, attach_photos
from candela.price_list.plan import PlannedRow, count_rows, plan_import
from candela.price_list.preview import describe_row, format_value
from candela.price_list.reader import read_sheets
from candela.price_list.rows import parse_rows
from candela.price_list.schemas import ImportSettings, PriceListColumn, PriceListSheet
from candela.price_list.sheets import MAX_FILE_BYTES
from candela.schemas import GstRate

FIELD_NAMES = get_args(ColumnField)
DIRECTORY = click.Path(exists=True, file_okay=False, path_type=Path)


@click.command("import-price-list")
@click.argument("file", type=click.File("rb"))
@click.option("--sheet", "sheet_name", help="The sheet to import, if several list products.")
@click.option(
    "--map",
    "mappings",
    multiple=True,
    metavar="COLUMN=FIELD",
    help=f"Map a heading or column letter to one of: {', '.join(FIELD_NAMES)}, none.",
)
@click.option(
    "--prices-include-gst/--prices-exclude-gst",
    default=None,
    help="Default: included if the price heading says so or is MRP.",
)
@click.option("--brand", default="", help="For new products that have none.")
@click.option("--type", "product_type", default="", help="For new products that have none.")
@click.option("--gst-rate", type=click.Choice(get_args(GstRate)), default=18, show_default=True)
@click.option("--photos", type=DIRECTORY, help="Catalog photos named by model number.")
@click.option("--renders", type=DIRECTORY, help="Client renders named by model number.")
@click.option("--replace-images", is_flag=True, help="Also for products that have images.")
@click.option("--dry-run", is_flag=True, help="List every change and write nothing.")
def import_price_list(
    file: BinaryIO,
    sheet_name: str | None,
    mappings: tuple[str, ...],
    prices_include_gst: bool | None,
    brand: str,
    product_type: str,
    gst_rate: GstRate,
    photos: Path | None,
    renders: Path | None,
    replace_images: bool,
    dry_run: bool,
) -> None:
    """Create and update products from the CSV or XLSX price list FILE.

    Valid rows are written in one transaction. The exit status is 1 if any row is invalid.
    """
    try:
        sheets = read_sheets(file.read(MAX_FILE_BYTES + 1))
        descriptions = [describe_sheet(sheet) for sheet in sheets]
        sheet_index = _choose_sheet(descriptions, sheet_name)
        columns = descriptions[sheet_index].columns
        fields = _apply_mappings(columns, mappings)
        if prices_include_gst is None:
            prices_include_gst = (
                "price" in fields and columns[fields.index("price")].suggests_included_gst
            )
        settings = ImportSettings(
            fields=fields,
            prices_include_gst=prices_include_gst,
            default_brand=brand,
            default_type=product_type,
            default_gst_rate=gst_rate,
        )
        _print_settings(columns, settings)
        if dry_run:
            plan = plan_import(parse_rows(sheets[sheet_index], fields), settings)
        else:
            plan = import_sheet(sheets[sheet_index], settings)
            session.commit()
    except ApiError as error:
        raise click.ClickException(error.message) from None
    except ValidationError:
        raise click.UsageError("--brand and --type take at most 200 characters.") from None

    _print_plan(plan, dry_run)
    if photos and not dry_run:
        _attach_directory(photos, "catalog_image_urls", replace_images)
    if renders and not dry_run:
        _attach_directory(renders, "render_image_urls", replace_images)
    if any(row.status == "invalid" for row in plan):
        raise SystemExit(1)


def _choose_sheet(sheets: list[PriceListSheet], sheet_name: str | None) -> int:
    names = [sheet.name for sheet in sheets]
    if sheet_name is not None and sheet_name in names:
        return names.index(sheet_name)
    indexes = find_product_sheet_indexes(sheets)
    if sheet_name is None and len(indexes) == 1:
        return indexes[0]
    if names == [None]:
        raise click.UsageError("--sheet does not apply to a CSV file.")
    raise click.UsageError(f"Pass --sheet with one of: {', '.join(map(repr, names))}.")


def _apply_mappings(
    columns: list[PriceListColumn], mappings: tuple[str, ...]
) -> list[ColumnField | None]:
    fields = [column.suggested_field for column in columns]
    indexes_by_name = {column.letter.lower(): index for index, column in enumerate(columns)}
    indexes_by_name |= {column.heading.lower(): index for index, column in enumerate(columns)}
    for mapping in mappings:
        column_name, _, field_name = (part.strip() for part in mapping.rpartition("="))
        if field_name not in (*FIELD_NAMES, "none"):
            raise click.UsageError(f"--map {mapping}: {field_name!r} is not a field; see --help.")
        if not column_name or column_name.lower() not in indexes_by_name:
            raise click.UsageError(f"--map {mapping}: the sheet has no column {column_name!r}.")
        if field_name != "extraSpec":
            fields = [None if field == field_name else field for field in fields]
        fields[indexes_by_name[column_name.lower()]] = (
            None if field_name == "none" else cast(ColumnField, field_name)
        )
    return fields


def _print_settings(columns: list[PriceListColumn], settings: ImportSettings) -> None:
    for column, field in zip(columns, settings.fields, strict=True):
        click.echo(f"Column {column.letter} ({column.heading}): {field or 'left out'}", err=True)
    click.echo(f"Prices {'include' if settings.prices_include_gst else 'exclude'} GST.", err=True)


def _print_plan(plan: list[PlannedRow], dry_run: bool) -> None:
    for row in plan:
        if row.reason:
            click.echo(f"Row {row.number} {row.status}: {row.reason}", err=True)
        elif dry_run and row.status != "unchanged":
            click.echo(f"{row.status} {row.values['model_no']}: {'; '.join(_list_details(row))}")
    counts = count_rows(plan)
    click.echo(
        f"{'Dry run: ' if dry_run else ''}{counts.new_count} created, "
        f"{counts.changed_count} updated, {counts.unchanged_count} unchanged, "
        f"{counts.invalid_count} invalid."
    )


def _list_details(row: PlannedRow) -> list[str]:
    if row.status == "changed":
        changes = describe_row(row).changes
        return [f"{change.label} {change.before or 'none'} -> {change.after}" for change in changes]
    return [
        f"{label} {format_value(attribute, row.values[attribute])}"
        for attribute, label in LABELS_BY_ATTRIBUTE.items()
        if attribute != "model_no" and row.values[attribute] not in (None, "", {})
    ]


def _attach_directory(directory: Path, attribute: ImageAttribute, replace: bool) -> None:
    report = attach_photos(directory, attribute, replace=replace)
    session.commit()
    for problem in report.problems:
        click.echo(problem, err=True)
    click.echo(
        f"{directory}: {report.photo_count} attached to {report.product_count} products, "
        f"{report.kept_product_count} products kept their images, "
        f"{len(report.problems)} files left out."
    )
