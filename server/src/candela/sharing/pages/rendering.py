from decimal import Decimal
from functools import lru_cache

from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup

from candela.media.service import get_variant_url
from candela.rupees import format_rupees, format_rupees_short
from candela.sharing.pages.assets import get_assets_version
from candela.sharing.pages.specs import Spec


def _format_percentage(percentage: Decimal) -> str:
    return f"{percentage.normalize():f}%"


# Specs are most of a page's markup, and the same products recur across quotations.
@lru_cache(maxsize=2048)
def _render_spec_list(specs: tuple[Spec, ...]) -> Markup:
    return Markup(_environment.get_template("specs.html").render(specs=specs))


# Separate from Flask's environment, so these options and filters affect no other template.
_environment = Environment(
    loader=PackageLoader("candela.sharing.pages"),
    autoescape=True,
    auto_reload=False,
    lstrip_blocks=True,
    trim_blocks=True,
    undefined=StrictUndefined,
)
_environment.filters.update(
    medium=lambda url: get_variant_url(url, "medium"),
    thumbnail=lambda url: get_variant_url(url, "thumbnail"),
    percentage=_format_percentage,
    rupees=lru_cache(maxsize=4096)(format_rupees),
    short_rupees=lru_cache(maxsize=4096)(format_rupees_short),
    spec_list=lambda specs: _render_spec_list(tuple(specs)),
)


def render_page(template_name: str, **context: object) -> str:
    template = _environment.get_template(template_name)
    return template.render(assets=f"/s/assets/{get_assets_version()}", **context)
