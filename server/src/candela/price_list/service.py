from uuid import UUID

from candela.auth.ownership import check_ownership
from candela.database import session
from candela.errors import NotFoundError
from candela.price_list.importer import import_sheet
from candela.price_list.layout import describe_sheet, find_product_sheet_indexes
from candela.price_list.models import PriceListUpload
from candela.price_list.plan import count_rows, plan_import
from candela.price_list.preview import build_preview
from candela.price_list.reader import PriceListError, read_sheets
from candela.price_list.rows import parse_rows
from candela.price_list.schemas import ImportCounts, ImportPreview, ImportSettings, PriceList
from candela.price_list.sheets import Row, Sheet
from candela.team.models import User


def store_upload(data: bytes, owner: User) -> PriceList:
    sheets = read_sheets(data)
    descriptions = [describe_sheet(sheet) for sheet in sheets]
    upload = PriceListUpload(owner_id=owner.id, sheets=sheets)
    session.add(upload)
    session.flush()
    return PriceList(
        id=upload.id,
        sheets=descriptions,
        suggested_sheet_index=find_product_sheet_indexes(descriptions)[0],
    )


def preview_upload(upload_id: UUID, settings: ImportSettings, user: User) -> ImportPreview:
    sheet = _load_sheet(upload_id, settings.sheet_index, user)
    return build_preview(plan_import(parse_rows(sheet, settings.fields), settings))


def import_upload(upload_id: UUID, settings: ImportSettings, user: User) -> ImportCounts:
    return count_rows(import_sheet(_load_sheet(upload_id, settings.sheet_index, user), settings))


def _load_sheet(upload_id: UUID, sheet_index: int, user: User) -> Sheet:
    upload = session.get(PriceListUpload, upload_id)
    if upload is None:
        raise NotFoundError(message="This upload has expired. Choose the file again.")
    check_ownership(upload.owner_id, user, write=True)
    if sheet_index >= len(upload.sheets):
        raise PriceListError("This file has no such sheet.")
    name, rows = upload.sheets[sheet_index]
    return Sheet(name, [Row(*row) for row in rows])
