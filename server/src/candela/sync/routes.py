from typing import TypeVar
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from candela.auth.guards import get_current_user, require_admin, require_member
from candela.basket.schemas import BasketInput, SavedBasket
from candela.basket.service import BasketWriter
from candela.catalog.schemas import ProductInput, SavedProduct
from candela.catalog.service import ProductWriter
from candela.customers.schemas import CustomerInput, SavedCustomer
from candela.customers.service import CustomerWriter
from candela.quotations.schemas import QuotationInput, SavedQuotation
from candela.quotations.service import QuotationWriter
from candela.sync.documents import SavedDocument
from candela.sync.pages import read_page
from candela.sync.schemas import SyncPage, SyncQuery
from candela.sync.writes import DocumentWriter, Input, Row

blueprint = APIBlueprint("sync", __name__)

Saved = TypeVar("Saved", bound=SavedDocument)


def _save_document(writer: DocumentWriter[Row, Input], reply_schema: type[Saved]) -> Saved:
    document, conflict = writer.save()
    reply = reply_schema.model_validate(document)
    reply.conflict = conflict
    return reply


@blueprint.get("/sync")
@require_member
@blueprint.input(SyncQuery, location="query", arg_name="query")
@blueprint.output(SyncPage)
def get_changes(query: SyncQuery) -> Response:
    return Response(read_page(get_current_user(), query.since), mimetype="application/json")


@blueprint.put("/docs/products/<uuid:document_id>")
@require_admin
@blueprint.input(ProductInput, arg_name="body")
@blueprint.output(SavedProduct)
def save_product(document_id: UUID, body: ProductInput) -> SavedProduct:
    return _save_document(ProductWriter(document_id, body, get_current_user()), SavedProduct)


@blueprint.put("/docs/quotations/<uuid:document_id>")
@require_member
@blueprint.input(QuotationInput, arg_name="body")
@blueprint.output(SavedQuotation)
def save_quotation(document_id: UUID, body: QuotationInput) -> SavedQuotation:
    return _save_document(QuotationWriter(document_id, body, get_current_user()), SavedQuotation)


@blueprint.put("/docs/customers/<uuid:document_id>")
@require_member
@blueprint.input(CustomerInput, arg_name="body")
@blueprint.output(SavedCustomer)
def save_customer(document_id: UUID, body: CustomerInput) -> SavedCustomer:
    return _save_document(CustomerWriter(document_id, body, get_current_user()), SavedCustomer)


@blueprint.put("/docs/baskets/<uuid:document_id>")
@require_member
@blueprint.input(BasketInput, arg_name="body")
@blueprint.output(SavedBasket)
def save_basket(document_id: UUID, body: BasketInput) -> SavedBasket:
    return _save_document(BasketWriter(document_id, body, get_current_user()), SavedBasket)
