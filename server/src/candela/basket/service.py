from candela.auth.ownership import check_ownership
from candela.basket.models import Basket
from candela.basket.schemas import BasketContent, BasketInput
from candela.sync.writes import DocumentWriter


class BasketWriter(DocumentWriter[Basket, BasketInput]):
    model = Basket
    content_schema = BasketContent

    def build_row(self) -> Basket:
        return Basket(owner_id=self.user.id)

    def validate(self, stored: Basket | None) -> None:
        # A basket's id is its owner's id, even before the basket exists.
        check_ownership(self.document_id, self.user, write=True)
