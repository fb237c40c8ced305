FILE_PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="backup.zip"\r\n\r\n'


def create_metadata(sha256):
    return {
        "createdAt": "2026-03-10T03:40:00Z",
        "installationId": "first",
        "deviceName": "Pixel 8",
        "formatVersion": 1,
        "sha256": sha256,
        "contentCounts": {"notes": 12, "photos": 3},
    }


def create_scope(method, backup_id, token):
    """Return the ASGI scope of a request whose multipart boundary is `boundary`."""
    return {
        "type": "http",
        "asgi": {"spec_version": "2.4"},
        "method": method,
        "path": f"/backups/{backup_id}",
        "query_string": b"",
        "headers": [
            (b"authorization", f"Bearer {token}".encode()),
            (b"content-type", b"multipart/form-data; boundary=boundary"),
        ],
    }
