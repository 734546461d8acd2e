from decimal import Decimal

from sqlalchemy import JSON, CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from candela.database import Base
from candela.sync.models import DocumentMixin


class Product(DocumentMixin, Base):
    __tablename__ = "products"
    __table_args__ = (
        Index(None, "revision", "id"),
        Index(
            "uq_products_model_no",
            text("lower(model_no)"),
            unique=True,
            postgresql_where=text("NOT deleted"),
        ),
        CheckConstraint("price >= 0", name="price"),
        CheckConstraint("gst_rate IN (0, 5, 12, 18, 28)", name="gst_rate"),
    )

    model_no: Mapped[str]
    name: Mapped[str]
    brand: Mapped[str] = mapped_column(default="")
    type: Mapped[str] = mapped_column(default="")
    wattage: Mapped[float | None]
    cct: Mapped[str] = mapped_column(default="")
    dimensions: Mapped[str] = mapped_column(default="")
    cut_out: Mapped[str] = mapped_column(default="")
    beam_angle: Mapped[str] = mapped_column(default="")
    ip_rating: Mapped[str] = mapped_column(default="")
    # JSON rather than JSONB, which would reorder the keys.
    extra_specs: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    price: Mapped[Decimal]
    hsn_code: Mapped[str | None]
    gst_rate: Mapped[int] = mapped_column(default=18)
    catalog_image_urls: Mapped[list[str]] = mapped_column(default=list)
    render_image_urls: Mapped[list[str]] = mapped_column(default=list)
