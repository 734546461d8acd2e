from typing import Annotated
from uuid import UUID

from candela.schemas import Address, Phone, RequiredText, Text, limit_text
from candela.sync.documents import Document, DocumentContent, DocumentInput, SavedDocument


class CustomerContent(DocumentContent):
    name: RequiredText
    phone: Phone = ""
    email: Annotated[str, limit_text(320)] | None = None
    gstin: Text | None = None
    address: Address | None = None
    source_contact_id: Text | None = None


class CustomerInput(CustomerContent, DocumentInput):
    pass


class Customer(CustomerContent, Document):
    owner_id: UUID


class SavedCustomer(Customer, SavedDocument):
    pass
