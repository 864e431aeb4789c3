{% extends "auth/layout.html" %}
{% import "auth/forms.html" as forms %}

{% block title %}{{ _("Check your email") }}{% endblock %}

{% block content %}
<p>{{ _("If {email} has an account, a link to choose a new password is on its way.", email=email) }}</p>
<p class="hint">{{ _("The link works for one hour. If you don't see it in a few minutes, check your spam folder.") }}</p>
{{ forms.render_sign_in_link(query, "button") }}
<a class="link" href="/auth/forgot-password?{{ query }}">{{ _("Use a different email") }}</a>
{% endblock %}
