{% set table = report.table %}
{% set text_count = table.text_headings | length %}
{% set has_actions = rows | selectattr("action") | list | length > 0 %}
<div class="table report-table" tabindex="0">
  <table>
    <thead>
      <tr>
        {% for heading in table.text_headings %}<th scope="col">{{ heading }}</th>{% endfor %}
        {% for heading in table.numeric_headings %}<th scope="col" class="numeric">{{ heading }}</th>{% endfor %}
        {% if has_actions %}<td></td>{% endif %}
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
      {% set label = format_value(row.values[0], context.currency) %}
      <tr>
        <td>
          {%- if row.color %}<span class="swatch color-{{ row.color }}"></span>{% endif -%}
          {% if row.url %}<a class="record-link" href="{{ row.url }}">{{ label }}</a>{% else %}<strong>{{ label }}</strong>{% endif -%}
        </td>
        {% for value in row.values[1:] %}
        <td class="{{ 'nowrap' if loop.index < text_count else 'numeric' }}">{{ format_value(value, context.currency) }}</td>
        {% endfor %}
        {% if row.action %}
        {% set action_label, action_url = row.action %}
        <td class="numeric"><a class="button secondary" href="{{ action_url }}" aria-label="{{ action_label }} {{ label }}">{{ action_label }}</a></td>
        {% elif has_actions %}
        <td></td>
        {% endif %}
      </tr>
      {% endfor %}
    </tbody>
    <tfoot>
      <tr>
        {% for heading in table.text_headings %}<td>{{ "Total" if loop.first else "" }}</td>{% endfor %}
        {% for value in table.totals %}<td class="numeric">{{ format_value(value, context.currency) }}</td>{% endfor %}
        {% if has_actions %}<td></td>{% endif %}
      </tr>
    </tfoot>
  </table>
</div>
{% if page_count > 1 %}
<nav class="pagination" aria-label="Pages">
  <p>Page {{ page_number }} of {{ page_count }}. The totals cover every page.</p>
  {% for label, number in (("Previous", page_number - 1), ("Next", page_number + 1)) if 1 <= number <= page_count %}
  {{ ui.button_link(label, view.url ~ "?" ~ dict(parameters, page=number) | urlencode) }}
  {% endfor %}
</nav>
{% endif %}
