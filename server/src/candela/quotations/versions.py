"""Earlier versions: content that would otherwise be lost."""

from datetime import datetime
from typing import Literal

from sqlalchemy import select

from candela.database import session
from candela.quotations.models import Quotation, QuotationVersion
from candela.quotations.schemas import EarlierVersion, QuotationContent
from candela.quotations.totals import calculate_totals


def keep_earlier_version(
    quotation: Quotation,
    content: QuotationContent,
    *,
    version: int,
    updated_at: datetime,
    reason: Literal["conflict", "sharedEdit"],
) -> None:
    session.add(
        QuotationVersion(
            quotation_id=quotation.id,
            version=version,
            reason=reason,
            content=content.model_dump(mode="json", include=set(QuotationContent.model_fields)),
            grand_total=calculate_totals(content.items, content.quote_discount_pct).grand_total,
            updated_at=updated_at,
        )
    )
    quotation.earlier_version_count += 1


def list_earlier_versions(quotation: Quotation) -> list[EarlierVersion]:
    rows = session.scalars(
        select(QuotationVersion)
        .where(QuotationVersion.quotation_id == quotation.id)
        .order_by(QuotationVersion.created_at.desc(), QuotationVersion.version.desc())
    )
    return [
        EarlierVersion(
            **row.content,
            id=row.id,
            version=row.version,
            reason=row.reason,
            grand_total=row.grand_total,
            updated_at=row.updated_at,
            created_at=row.created_at,
        )
        for row in rows
    ]
