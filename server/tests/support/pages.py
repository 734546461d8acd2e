"""Reads a rendered client page as a browser would."""

from html.parser import HTMLParser


class ParsedPage(HTMLParser):
    def __init__(self, html):
        super().__init__()
        self.elements = []
        self._text_parts = []
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self.elements.append((tag, dict(attrs)))

    def handle_data(self, data):
        self._text_parts.append(data)

    @property
    def text(self):
        return " ".join(" ".join(self._text_parts).split())

    def find_all(self, tag, **expected):
        """Return the attributes of each `tag` element that has the `expected` attributes."""
        expected = {name.rstrip("_"): value for name, value in expected.items()}
        return [
            attributes
            for name, attributes in self.elements
            if name == tag and expected.items() <= attributes.items()
        ]

    def get_card_property(self, name):
        return self.find_all("meta", property=name)[0]["content"]

    def get_link_targets(self):
        return [attributes["href"] for attributes in self.find_all("a")]


def fetch_page(client, path):
    return ParsedPage(client.get(path).text)
