import pytest


@pytest.fixture
def put(member_client):
    """Return a function that writes a document as the member and returns the reply's JSON."""

    def put_document(document, document_type="quotations", expected_status=200):
        response = member_client.put(f"/docs/{document_type}/{document['id']}", json=document)
        assert response.status_code == expected_status, response.json
        return response.json

    return put_document
