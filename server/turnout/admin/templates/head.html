<link rel="icon" href="{{ url_for('admin:statics', path='logo.svg') }}">
<link rel="stylesheet" href="{{ url_for('admin:statics', path='turnout.css') }}">
