import logging

from flask import has_request_context, request


class RoutePatternFilter(logging.Filter):
    """Replaces the request path with its route pattern, because share paths hold a token."""

    def filter(self, record: logging.LogRecord) -> bool:
        if has_request_context() and request.url_rule:
            record.msg = record.getMessage().replace(request.path, request.url_rule.rule)
            record.args = ()
        return True


_route_pattern_filter = RoutePatternFilter()


def init_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    # Flask reports an unhandled exception, with the request path, through this logger.
    logger = logging.getLogger("candela")
    logger.setLevel(logging.INFO)
    logger.addFilter(_route_pattern_filter)
