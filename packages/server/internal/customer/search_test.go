package customer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porteira/server/internal/apitest"
	"porteira/server/internal/customer"
)

func TestSearchUsesItsIndexesWith100000Customers(t *testing.T) {
	db := apitest.NewServer(t).DB
	require.NoError(t, db.Exec(`
		INSERT INTO customers (id, tax_id, kind, legal_name, birth_date, phone, activity, status, created_at)
		SELECT lpad(serial::text, 32, '0')::uuid, lpad(serial::text, 11, '0'), 'individual',
			(ARRAY['João', 'Maria', 'José', 'Ana'])[1 + serial % 4] || ' Silva' || serial % 1000,
			'1980-01-01', '+55669' || lpad(serial::text, 8, '0'), 'cattle', 'rejected', to_timestamp(serial)
		FROM generate_series(1, 100000) AS serial`).Error)
	require.NoError(t, db.Exec("VACUUM ANALYZE customers").Error)

	for _, text := range []string{"albuquerque", "maria silva", "123.456.789-09", "(66) 99900-0142", "100001-2"} {
		var planLines []string
		query := customer.FilterCustomers(db, text).Order("created_at DESC, id DESC").Limit(51)

		require.NoError(t, db.Raw("EXPLAIN ?", query).Find(&planLines).Error)

		assert.NotRegexp(t, "Seq Scan on customers|customers_list", strings.Join(planLines, "\n"), text)
	}
}
