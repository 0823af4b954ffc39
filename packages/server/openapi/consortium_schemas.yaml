components:
  schemas:
    ConsortiumCategory: { type: string, enum: [cattle, tractor, vehicle, property] }
    QuotaStatus: { type: string, enum: [active, awarded, letter_used, cancelled, defaulted] }
    BidStatus: { type: string, enum: [placed, won, lost, withdrawn] }
    BidLossReason: { type: string, enum: [outbid, insufficient_balance, not_eligible, paid_off] }
    DrawAwardKind: { type: string, enum: [bid, lottery, paid_off] }
    DisbursementStatus: { type: string, enum: [requested, approved, paid, refused] }
    SellerKind: { type: string, enum: [partner, dealer, other] }
    ConsortiumGroup:
      type: object
      required:
        [
          id,
          name,
          category,
          creditValueCents,
          termMonths,
          adminFeePct,
          reserveFundPct,
          instalmentCents,
          slotsTotal,
          slotsOpen,
          nextDrawAt,
          bidCutoffAt,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/ConsortiumCategory' }
        creditValueCents: { $ref: '#/components/schemas/Cents' }
        termMonths: { type: integer }
        adminFeePct: { $ref: '#/components/schemas/Decimal' }
        reserveFundPct: { $ref: '#/components/schemas/Decimal' }
        instalmentCents: { $ref: '#/components/schemas/Cents' }
        slotsTotal: { type: integer }
        slotsOpen: { type: integer }
        nextDrawAt: { type: string, format: date-time }
        bidCutoffAt: { type: string, format: date-time }
      example: &consortiumGroup
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9501
        name: Gado 100
        category: cattle
        creditValueCents: 10000000
        termMonths: 100
        adminFeePct: '15'
        reserveFundPct: '2'
        instalmentCents: 117000
        slotsTotal: 100
        slotsOpen: 38
        nextDrawAt: '2027-01-20T22:00:00Z'
        bidCutoffAt: '2027-01-19T21:00:00Z'
    ConsortiumGroupList:
      type: array
      items: { $ref: '#/components/schemas/ConsortiumGroup' }
      example: [*consortiumGroup]
    ConsortiumPaymentSplit:
      type: object
      required: [commonFundCents, adminFeeCents, reserveFundCents]
      properties:
        commonFundCents: { $ref: '#/components/schemas/Cents' }
        adminFeeCents: { $ref: '#/components/schemas/Cents' }
        reserveFundCents: { $ref: '#/components/schemas/Cents' }
    QuotaContractClause:
      type: object
      required: [title, text]
      properties:
        title: { type: string }
        text: { type: string }
      example: &quotaContractClause
        title: Crédito
        text: Esta cota do grupo Gado 100 dá direito a uma carta de crédito de R$ 100.000,00.
    DrawSummary:
      type: object
      required: [id, drawAt, awardCount]
      properties:
        id: { type: string, format: uuid }
        drawAt: { type: string, format: date-time }
        awardCount: { type: integer }
        winningBidPct: { $ref: '#/components/schemas/Decimal' }
      example: &drawSummary
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9504
        drawAt: '2026-12-20T22:00:00Z'
        awardCount: 1
        winningBidPct: '25'
    ConsortiumGroupDetail:
      type: object
      required: [group, instalmentSplit, totalCents, costPct, secondDueDate, lastDueDate, draws, contractClauses]
      properties:
        group: { $ref: '#/components/schemas/ConsortiumGroup' }
        instalmentSplit: { $ref: '#/components/schemas/ConsortiumPaymentSplit' }
        totalCents: { $ref: '#/components/schemas/Cents' }
        costPct: { $ref: '#/components/schemas/Decimal' }
        secondDueDate: { type: string, format: date }
        lastDueDate: { type: string, format: date }
        draws:
          {
            type: array,
            description: 'The last 12, newest first.',
            items: { $ref: '#/components/schemas/DrawSummary' },
          }
        contractClauses: { type: array, items: { $ref: '#/components/schemas/QuotaContractClause' } }
      example:
        group: *consortiumGroup
        instalmentSplit: { commonFundCents: 100000, adminFeeCents: 15000, reserveFundCents: 2000 }
        totalCents: 11700000
        costPct: '17'
        secondDueDate: '2027-02-15'
        lastDueDate: '2035-04-15'
        draws: [*drawSummary]
        contractClauses: [*quotaContractClause]
    Instalment:
      type: object
      required: [number, dueDate, status, amountCents, fineCents, interestCents, totalCents]
      properties:
        number: { type: integer }
        dueDate: { type: string, format: date }
        status:
          type: string
          description: A prepaid instalment was paid by a winning bid or by the rest of the letter.
          enum: [paid, prepaid, due, overdue]
        amountCents: { $ref: '#/components/schemas/Cents' }
        fineCents: { $ref: '#/components/schemas/Cents' }
        interestCents: { $ref: '#/components/schemas/Cents' }
        totalCents: { $ref: '#/components/schemas/Cents' }
        transactionId: { type: string, format: uuid }
      example: &instalment
        number: 11
        dueDate: '2027-01-15'
        status: due
        amountCents: 117000
        fineCents: 0
        interestCents: 0
        totalCents: 117000
    InstalmentList:
      type: array
      items: { $ref: '#/components/schemas/Instalment' }
      example: [*instalment]
    InstalmentPaymentRequest:
      type: object
      additionalProperties: false
      required: [number, totalCents]
      properties:
        number: { type: integer, minimum: 1, maximum: 240 }
        totalCents: { $ref: '#/components/schemas/PositiveCents' }
      example: { number: 11, totalCents: 117000 }
    QuotaRefund:
      type: object
      required: [amountCents, date, isPaid]
      properties:
        amountCents: { $ref: '#/components/schemas/Cents' }
        date: { type: string, format: date }
        isPaid: { type: boolean, description: 'In cancellation terms, whether it is paid at once.' }
    Quota:
      description: '`bid` is the open bid. `bidRefusal` says why no bid can be placed now.'
      type: object
      required:
        [
          id,
          groupId,
          customerId,
          number,
          status,
          group,
          instalmentCents,
          paidCount,
          dueCount,
          overdueCount,
          debtCents,
          isAutoDebitEnabled,
          letterValueCents,
          letterAvailableCents,
        ]
      properties:
        id: { type: string, format: uuid }
        groupId: { type: string, format: uuid }
        customerId: { type: string, format: uuid }
        number: { type: integer }
        status: { $ref: '#/components/schemas/QuotaStatus' }
        group: { $ref: '#/components/schemas/ConsortiumGroup' }
        instalmentCents: { $ref: '#/components/schemas/Cents' }
        paidCount: { type: integer }
        dueCount: { type: integer, description: Unpaid instalments. }
        overdueCount: { type: integer }
        debtCents: { $ref: '#/components/schemas/Cents' }
        isAutoDebitEnabled: { type: boolean }
        letterValueCents: { $ref: '#/components/schemas/Cents' }
        letterAvailableCents: { $ref: '#/components/schemas/Cents' }
        nextInstalment: { $ref: '#/components/schemas/Instalment' }
        bid: { $ref: '#/components/schemas/Bid' }
        bidRefusal: { $ref: '#/components/schemas/ErrorBody' }
        refund: { $ref: '#/components/schemas/QuotaRefund' }
        transactionId: { type: string, format: uuid, description: The transaction that this request created. }
      example: &quota
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9502
        groupId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9501
        customerId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
        number: 42
        status: active
        group: *consortiumGroup
        instalmentCents: 117000
        paidCount: 10
        dueCount: 90
        overdueCount: 0
        debtCents: 10530000
        isAutoDebitEnabled: false
        letterValueCents: 0
        letterAvailableCents: 0
        nextInstalment: *instalment
    QuotaList:
      type: array
      items: { $ref: '#/components/schemas/Quota' }
      example:
        - *quota
        - &awardedQuota
          id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9503
          groupId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9501
          customerId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9402
          number: 7
          status: awarded
          group: *consortiumGroup
          instalmentCents: 117000
          paidCount: 31
          dueCount: 69
          overdueCount: 0
          debtCents: 8030000
          isAutoDebitEnabled: true
          letterValueCents: 7500000
          letterAvailableCents: 3300000
          nextInstalment: *instalment
    QuotaRequest:
      type: object
      additionalProperties: false
      required: [groupId]
      properties:
        groupId: { type: string, format: uuid }
        isAutoDebitEnabled: { type: boolean }
      example: { groupId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9501, isAutoDebitEnabled: true }
    AutoDebitRequest:
      type: object
      additionalProperties: false
      required: [isEnabled]
      properties:
        isEnabled: { type: boolean }
      example: { isEnabled: true }
    QuotaAmountRequest:
      type: object
      additionalProperties: false
      required: [amountCents]
      properties:
        amountCents: { $ref: '#/components/schemas/PositiveCents' }
      example: { amountCents: 1000000 }
    QuotaDetail:
      description: '`cancellationRefund` is what cancelling now would refund; only an active quota has it.'
      type: object
      required: [quota, maxFreeBidPct, maxEmbeddedBidPct, nextDrawCommitment, draws]
      properties:
        quota: { $ref: '#/components/schemas/Quota' }
        maxFreeBidPct: { $ref: '#/components/schemas/Decimal' }
        maxEmbeddedBidPct: { $ref: '#/components/schemas/Decimal' }
        nextDrawCommitment: { type: string, description: The hexadecimal SHA-256 of the next draw's seed. }
        draws:
          {
            type: array,
            description: 'The last 12, newest first.',
            items: { $ref: '#/components/schemas/DrawSummary' },
          }
        cancellationRefund: { $ref: '#/components/schemas/QuotaRefund' }
      example:
        quota: *quota
        maxFreeBidPct: '50'
        maxEmbeddedBidPct: '30'
        nextDrawCommitment: 3e23e8160039594a33894f6564e1b1348bbd7a0088d42c4acb73eeaed59c009d
        draws: [*drawSummary]
        cancellationRefund: { amountCents: 1000000, date: '2034-06-15', isPaid: false }
    QuotaContract:
      type: object
      required: [quotaNumber, groupName, creditValueCents, memberName, memberTaxId, acceptedAt, clauses]
      properties:
        quotaNumber: { type: integer }
        groupName: { type: string }
        creditValueCents: { $ref: '#/components/schemas/Cents' }
        memberName: { type: string }
        memberTaxId: { type: string }
        acceptedAt: { type: string, format: date-time }
        clauses: { type: array, items: { $ref: '#/components/schemas/QuotaContractClause' } }
      example:
        quotaNumber: 42
        groupName: Gado 100
        creditValueCents: 10000000
        memberName: Marta Albuquerque
        memberTaxId: 123.456.789-09
        acceptedAt: '2026-03-05T13:12:00Z'
        clauses: [*quotaContractClause]
    BidRequest:
      type: object
      additionalProperties: false
      required: [quotaId, pct, embedded]
      properties:
        quotaId: { type: string, format: uuid }
        pct: { $ref: '#/components/schemas/Decimal' }
        embedded: { type: boolean }
      example: { quotaId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9502, pct: '30', embedded: true }
    BidPreview:
      description: The quota as it would be if the bid won today.
      type: object
      required:
        [
          amountCents,
          accountDebitCents,
          letterValueCents,
          dueCount,
          lastInstalmentCents,
          totalPaidCents,
          effectiveCostPct,
          isCoveredByBalance,
        ]
      properties:
        amountCents: { $ref: '#/components/schemas/Cents' }
        accountDebitCents: { $ref: '#/components/schemas/Cents' }
        letterValueCents: { $ref: '#/components/schemas/Cents' }
        dueCount: { type: integer }
        lastInstalmentCents: { $ref: '#/components/schemas/Cents' }
        totalPaidCents: { $ref: '#/components/schemas/Cents' }
        effectiveCostPct: { $ref: '#/components/schemas/Decimal' }
        isCoveredByBalance: { type: boolean }
      example:
        amountCents: 3000000
        accountDebitCents: 0
        letterValueCents: 7000000
        dueCount: 65
        lastInstalmentCents: 42000
        totalPaidCents: 8700000
        effectiveCostPct: '24.3'
        isCoveredByBalance: true
    Bid:
      type: object
      required: [id, quotaId, pct, embedded, drawAt, status, amountCents, letterValueCents]
      properties:
        id: { type: string, format: uuid }
        quotaId: { type: string, format: uuid }
        pct: { $ref: '#/components/schemas/Decimal' }
        embedded: { type: boolean }
        drawAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/BidStatus' }
        amountCents: { $ref: '#/components/schemas/Cents' }
        letterValueCents: { $ref: '#/components/schemas/Cents' }
        lossReason: { $ref: '#/components/schemas/BidLossReason' }
      example:
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9505
        quotaId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9502
        pct: '30'
        embedded: true
        drawAt: '2027-01-20T22:00:00Z'
        status: placed
        amountCents: 3000000
        letterValueCents: 7000000
    DrawAward:
      type: object
      required: [quotaNumber, kind]
      properties:
        quotaNumber: { type: integer }
        kind: { $ref: '#/components/schemas/DrawAwardKind' }
    DrawOwnQuota:
      type: object
      required: [id, number]
      properties:
        id: { type: string, format: uuid }
        number: { type: integer }
        bid: { $ref: '#/components/schemas/Bid' }
    DrawResult:
      type: object
      required: [id, groupName, drawAt, commitment, seed, lotteryOrder, awards, ownQuotas]
      properties:
        id: { type: string, format: uuid }
        groupName: { type: string }
        drawAt: { type: string, format: date-time }
        commitment: { type: string, description: The hexadecimal SHA-256 of the seed. }
        seed: { type: string }
        lotteryOrder:
          type: array
          description: Every eligible quota number, by ascending SHA-256 of `<seed>:<quota number>`.
          items: { type: integer }
        awards: { type: array, items: { $ref: '#/components/schemas/DrawAward' } }
        ownQuotas: { type: array, items: { $ref: '#/components/schemas/DrawOwnQuota' } }
        winningBidPct: { $ref: '#/components/schemas/Decimal' }
      example:
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9504
        groupName: Gado 100
        drawAt: '2026-12-20T22:00:00Z'
        commitment: 9ff807771f08be9d21caa4716f260a22ea414fe2b2d2bb249bb0e9c87d83821e
        seed: ca978112ca1bbdcafac231b39a23dc4d
        lotteryOrder: [7, 3, 25, 18, 42]
        awards: [{ quotaNumber: 7, kind: bid }]
        ownQuotas:
          - { id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9503, number: 7 }
          - { id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9502, number: 42 }
        winningBidPct: '25'
    DisbursementRequest:
      description: A partner needs `partnerId`. Any other seller needs `seller`, `taxId`, and a Pix key or a bank account.
      type: object
      additionalProperties: false
      required: [quotaId, sellerKind, invoiceNumber, invoiceCents]
      properties:
        quotaId: { type: string, format: uuid }
        sellerKind: { $ref: '#/components/schemas/SellerKind' }
        invoiceNumber: { type: string, maxLength: 60 }
        invoiceCents: { $ref: '#/components/schemas/PositiveCents' }
        partnerId: { type: string, format: uuid }
        seller: { type: string, maxLength: 140 }
        taxId: { type: string, maxLength: 40 }
        pixKey: { type: string, maxLength: 200 }
        bankCode: { type: string, maxLength: 10 }
        branch: { type: string, maxLength: 20 }
        accountNumber: { type: string, maxLength: 40 }
      example:
        quotaId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9503
        sellerKind: other
        seller: Fazenda Santa Luzia
        taxId: 12.345.678/0001-95
        pixKey: vendas@santaluzia.example
        invoiceNumber: '4821'
        invoiceCents: 4200000
    Disbursement:
      type: object
      required: [id, quotaId, seller, sellerTaxId, invoiceNumber, invoiceCents, status, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        quotaId: { type: string, format: uuid }
        seller: { type: string }
        sellerTaxId: { type: string }
        invoiceNumber: { type: string }
        invoiceCents: { $ref: '#/components/schemas/Cents' }
        status: { $ref: '#/components/schemas/DisbursementStatus' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: When the status last changed. }
        refusalReason: { type: string }
      example: &disbursement
        id: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9506
        quotaId: 019b9d7e-52c1-7a40-8f3e-6d1c0b7a9503
        seller: Fazenda Santa Luzia
        sellerTaxId: 12.345.678/0001-95
        invoiceNumber: '4821'
        invoiceCents: 4200000
        status: requested
        createdAt: '2027-01-08T12:10:00Z'
        updatedAt: '2027-01-08T12:10:00Z'
    DisbursementPreview:
      description: The seller in normalized form, and what would be left of the letter.
      type: object
      required: [seller, sellerTaxId, availableAfterCents]
      properties:
        seller: { type: string }
        sellerTaxId: { type: string }
        availableAfterCents: { $ref: '#/components/schemas/Cents' }
        pixKey: { type: string }
        bankCode: { type: string }
        branch: { type: string }
        accountNumber: { type: string }
      example:
        seller: Fazenda Santa Luzia
        sellerTaxId: 12.345.678/0001-95
        pixKey: vendas@santaluzia.example
        availableAfterCents: 3300000
    CreditLetter:
      description: Applying the available value would pay `remainderToDebtCents` and credit `remainderToAccountCents`.
      type: object
      required:
        [quota, appliedCents, remainderToDebtCents, remainderToAccountCents, dueCountAfterRemainder, disbursements]
      properties:
        quota: { $ref: '#/components/schemas/Quota' }
        appliedCents: { $ref: '#/components/schemas/Cents' }
        remainderToDebtCents: { $ref: '#/components/schemas/Cents' }
        remainderToAccountCents: { $ref: '#/components/schemas/Cents' }
        dueCountAfterRemainder: { type: integer }
        disbursements: { type: array, description: Newest first., items: { $ref: '#/components/schemas/Disbursement' } }
      example:
        quota: *awardedQuota
        appliedCents: 0
        remainderToDebtCents: 3300000
        remainderToAccountCents: 0
        dueCountAfterRemainder: 41
        disbursements: [*disbursement]
