{% extends "auth/layout.html" %}

{% block title %}{{ _("This link no longer works") }}{% endblock %}

{% block content %}
<p>{{ _("It has expired or was already used. If you've already chosen a password, sign in from the app.") }}</p>
<a class="button" href="/auth/forgot-password">{{ _("Get a new link") }}</a>
<a class="link" href="fieldhouse://">{{ _("Open the app") }}</a>
{% endblock %}
