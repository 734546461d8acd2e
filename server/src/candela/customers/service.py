from candela.customers.models import Customer
from candela.customers.schemas import CustomerContent, CustomerInput
from candela.sync.writes import DocumentWriter


class CustomerWriter(DocumentWriter[Customer, CustomerInput]):
    model = Customer
    content_schema = CustomerContent

    def build_row(self) -> Customer:
        return Customer(owner_id=self.user.id)
