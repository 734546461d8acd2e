from uuid import UUID

from pydantic import Field

from candela.sync.documents import Document, DocumentContent, DocumentInput, SavedDocument


class BasketContent(DocumentContent):
    product_ids: list[UUID] = Field(max_length=200)


class BasketInput(BasketContent, DocumentInput):
    pass


class Basket(BasketContent, Document):
    owner_id: UUID


class SavedBasket(Basket, SavedDocument):
    pass
