import mimetypes
from typing import TYPE_CHECKING, Any

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from flask import Response, request
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from candela.settings import Settings, StartupError

if TYPE_CHECKING:
    from mypy_boto3_s3.type_defs import GetObjectOutputTypeDef

CHUNK_BYTES = 64 * 1024


class S3Storage:
    """Objects stay private in the bucket and are streamed by the server, so URLs never change."""

    def __init__(self, settings: Settings) -> None:
        secret_key = settings.s3_secret_access_key
        self._bucket = settings.s3_bucket or ""
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=secret_key.get_secret_value() if secret_key else None,
            config=Config(
                connect_timeout=5,
                read_timeout=15,
                max_pool_connections=50,
                retries={"mode": "standard", "total_max_attempts": 2},
            ),
        )

    def check_access(self) -> None:
        try:
            self._client.head_bucket(Bucket=self._bucket)
        except (BotoCoreError, ClientError) as error:
            raise StartupError(
                f"Cannot open the bucket {self._bucket}: create it, or correct S3_BUCKET, "
                f"S3_ENDPOINT_URL and the S3 keys ({error})."
            ) from None

    def write(self, key: str, data: bytes) -> None:
        content_type = mimetypes.guess_type(key)[0] or "application/octet-stream"
        self._client.put_object(Bucket=self._bucket, Key=key, Body=data, ContentType=content_type)

    def read(self, key: str) -> bytes:
        return self._get_object(key)["Body"].read()

    def delete(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)

    def send(self, key: str) -> Response:
        options = {"Range": request.range.to_header()} if request.range else {}
        stored = self._get_object(key, **options)
        response = Response(
            stored["Body"].iter_chunks(CHUNK_BYTES),
            content_type=stored["ContentType"],
            headers={"Accept-Ranges": "bytes", "Content-Length": str(stored["ContentLength"])},
        )
        if content_range := stored.get("ContentRange"):
            response.status_code = 206
            response.headers["Content-Range"] = content_range
        response.call_on_close(stored["Body"].close)
        return response

    def _get_object(self, key: str, **options: Any) -> "GetObjectOutputTypeDef":
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key, **options)
        except ClientError as error:
            code = error.response["Error"]["Code"]
            if code == "NoSuchKey":
                raise FileNotFoundError(f"No object has the key {key!r}") from None
            if code == "InvalidRange":
                raise RequestedRangeNotSatisfiable() from None
            raise
