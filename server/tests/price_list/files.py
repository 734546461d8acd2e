import io

import openpyxl
from sqlalchemy import select

from candela.catalog.models import Product
from candela.database import session


def build_workbook(sheets, number_formats=None):
    """Return an XLSX file. `number_formats` maps addresses on the first sheet to formats."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    for address, number_format in (number_formats or {}).items():
        workbook.worksheets[0][address].number_format = number_format
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def get_products():
    """Return the catalog by model number."""
    session.expire_all()
    products = session.scalars(select(Product).where(~Product.deleted))
    return {product.model_no: product for product in products}
