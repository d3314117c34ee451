import type { Invoice, InvoiceFormat } from "@gas-delivery/domain/schemas/invoice";
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchInvoice, fetchInvoiceFile, fetchInvoices, requestInvoice } from "@/lib/api/invoices";
import { errorMessage } from "@/lib/errors";
import { handOver, keepPrivately } from "@/lib/privateFiles";
import { queryKeys } from "@/lib/queryKeys";
import { refetchAfresh } from "@/lib/refetchAfresh";
import { raiseToast } from "@/lib/stores/toast";

export function useInvoices() {
  return useInfiniteQuery({
    queryKey: queryKeys.invoices,
    queryFn: ({ pageParam }) => fetchInvoices({ cursor: pageParam || undefined }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useInvoice(invoiceId: string) {
  return useQuery({ queryKey: queryKeys.invoice(invoiceId), queryFn: () => fetchInvoice(invoiceId) });
}

/** Its data is null while the order has no invoice. */
export function useInvoiceOfOrder(orderId: string) {
  return useQuery({
    queryKey: queryKeys.invoiceOfOrder(orderId),
    queryFn: async () => (await fetchInvoices({ orderId })).items[0] ?? null,
  });
}

export function useRequestInvoice(orderId: string) {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (taxProfileId: string) => requestInvoice(orderId, taxProfileId),
    // Also after a failure: the request may have been stored and only its reply lost.
    onSettled: () => refetchAfresh(queries, queryKeys.invoices),
  });
}

/** Where on this device an issued invoice's PDF can be read. */
export function useInvoicePdf(invoice: Invoice, enabled: boolean) {
  return useQuery({
    queryKey: queryKeys.invoicePdf(invoice.id),
    queryFn: async () => keepPrivately(await fetchInvoiceFile(invoice, "pdf")),
    enabled,
    staleTime: Infinity,
    // The system may empty its cache folder at any time, so the address is not kept for the next visit.
    gcTime: 0,
  });
}

/** Shares a file of the invoice on a phone, and downloads it in a browser. */
export function useHandOverInvoice(invoice: Invoice, format: InvoiceFormat) {
  return useMutation({
    mutationFn: async () => handOver(await fetchInvoiceFile(invoice, format)),
    onError: (error) => raiseToast({ tone: "danger", message: errorMessage(error) }),
  });
}
